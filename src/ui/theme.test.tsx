import { fireEvent, render, screen } from '@testing-library/react-native';

import { Card } from './card';
import { Chip } from './chip';
import { Text } from './text';
import { ThemeScope } from './theme';

function ThemedCard({ scheme }) {
  return (
    <ThemeScope scheme={scheme}>
      <Card aria-label="card" />
    </ThemeScope>
  );
}

test('a colour class follows a change of theme', () => {
  render(<ThemedCard scheme="light" />);

  screen.rerender(<ThemedCard scheme="dark" />);

  expect(screen.getByLabelText('card')).toHaveStyle({ backgroundColor: '#14211F' });
});

test('a shadow style is kept beside classes', () => {
  render(<ThemedCard scheme="light" />);

  expect(screen.getByLabelText('card')).toHaveStyle({
    borderRadius: 20,
    boxShadow: '0 2px 10px rgba(18, 42, 38, 0.06)',
  });
});

test('a font weight is selected by its own family', () => {
  render(<Text font="strong">texto</Text>);

  expect(screen.getByText('texto')).toHaveStyle({
    fontFamily: 'Inter_600SemiBold',
    fontSize: 15,
    lineHeight: 22,
    color: '#122A26',
  });
});

test('a control shows its pressed state', () => {
  render(<Chip label="Renal" onPress={() => {}} />);

  fireEvent(screen.getByRole('button'), 'pressIn');

  expect(screen.getByRole('button')).toHaveStyle({ opacity: Math.fround(0.7) });
});

import { render, screen } from '@testing-library/react-native';

import { HttpsLabelPage } from './https-web-view';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

function renderPage(url: string) {
  const onError = jest.fn();
  render(<HttpsLabelPage url={url} onLoad={jest.fn()} onError={onError} />);
  return onError;
}

test('a first page that is not https is an error and is not loaded', () => {
  const onError = renderPage('http://labels.invalid/');

  expect(screen.toJSON()).toBeNull();
  expect(onError).toHaveBeenCalledTimes(1);
});

test.each([
  ['https://labels.invalid/next', true],
  ['http://labels.invalid/next', false],
  ['file:///label.html', false],
  ['intent://label', false],
])('following a link to %s is %s', (url, expectedAnswer) => {
  renderPage('https://labels.invalid/');

  expect(screen.root.props.onShouldStartLoadWithRequest({ url })).toBe(expectedAnswer);
});

import { templateLabelSource } from './template-label-source';

afterEach(() => delete process.env.EXPO_PUBLIC_LABEL_URL_TEMPLATE);

test('fills the configured template with the encoded id', async () => {
  process.env.EXPO_PUBLIC_LABEL_URL_TEMPLATE = 'https://labels.invalid/#/q?id={labelSetId}';

  expect(await templateLabelSource.getLabelUrl('1&a=$&')).toBe(
    'https://labels.invalid/#/q?id=1%26a%3D%24%26',
  );
});

test('has no label without a template', async () => {
  expect(await templateLabelSource.getLabelUrl('100000001')).toBeNull();
});

test('refuses a template that is not https', async () => {
  process.env.EXPO_PUBLIC_LABEL_URL_TEMPLATE = 'http://labels.invalid/{labelSetId}';

  await expect(templateLabelSource.getLabelUrl('100000001')).rejects.toThrow('https://');
});

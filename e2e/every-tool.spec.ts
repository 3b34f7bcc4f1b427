import { expect, type Page, test } from '@playwright/test';

import { getTickedOptions } from '@/domain/tool/checklist';
import { evaluateTool } from '@/domain/tool/evaluate-tool';
import { createExampleForm } from '@/domain/tool/form';
import { isKeypadInput } from '@/domain/tool/inputs';
import { TEST_NOW } from '@test/evaluate';
import { loadTools } from '@test/load-tools';

import { fillFields, getButton, getResultCard, saveCalculation } from './actions';
import { openApp } from './open-app';

/** tool-screen.spec.ts fills the body diagram. */
const VARIANTS_BY_TOOL = { burns: { areaSource: 'typed' } };

async function answerInput(page: Page, input, entry: string) {
  if (isKeypadInput(input)) {
    await fillFields(page, { [input.label]: '1,2,3' });
    await expect(getResultCard(page)).toContainText('Corrija');
    await fillFields(page, { [input.label]: entry });
  } else if (input.kind === 'checklist') {
    const group = page.getByRole('group', { name: input.label, exact: true });
    const tickedLabels = getTickedOptions(input, entry).map(({ label }) => label);
    for (const name of tickedLabels.length > 0 ? tickedLabels : ['Nenhum destes']) {
      await group.getByRole('checkbox', { name, exact: true }).click();
    }
  } else {
    if (input.layout === 'collapsible' && input.isOptional)
      await getButton(page, `${input.label} Opcional`).click();
    const { label } = input.options.find(({ value }) => value === entry);
    const group = page.getByRole('radiogroup', { name: input.label, exact: true });
    await group.getByRole('radio', { name: label, exact: true }).click();
  }
}

for (const tool of loadTools(require)) {
  test(`${tool.id} works offline, from the search to a reopened record`, async ({
    page,
    context,
  }) => {
    const definition = tool.getDefinition();
    const form = createExampleForm(definition, TEST_NOW.getTime(), VARIANTS_BY_TOOL[tool.id]);
    const { outcome, values } = evaluateTool(definition, form);
    const resultValue = getResultCard(page)
      .getByText(outcome.result.valueText, { exact: true })
      .last();
    await openApp(page);
    await context.setOffline(true);

    await page.getByRole('searchbox').fill(tool.shortTitle);
    await page
      .getByRole('button')
      .filter({ hasText: tool.title })
      .filter({ hasText: tool.subtitle })
      .click();
    for (const [key, input] of Object.entries(definition.inputs)) {
      const entry = form.entries[key];
      if (entry && key in values && entry !== input.defaultValue)
        await answerInput(page, input, entry);
    }
    await getButton(page, 'Como é calculado').click();
    await saveCalculation(page, 'Leito 4');
    await getButton(page, 'Voltar').click();
    await page.getByRole('tab', { name: 'Salvos' }).click();
    await getButton(page, /Leito 4/).click();
    await getButton(page, 'Reabrir').click();

    await expect(getButton(page, 'Salvar cálculo')).toBeEnabled();
    await expect(resultValue).toBeVisible();
  });
}

import type { LabelSource } from '@/services/labels';

export type LabelOutcome = 'page' | 'null' | 'timeout' | 'throw';

const PAGE_URL_PREFIX = 'data:text/html;charset=utf-8,';

function createPageUrl(labelSetId: string): string {
  const html = `<!doctype html>
<html lang="pt-BR">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Bulário de teste</title>
<body style="font: 16px/1.5 sans-serif; margin: 20px; background: white">
<h1 style="font-size: 22px">Bulário de teste</h1>
<p>Página local de desenvolvimento para o registro ${encodeURIComponent(labelSetId)}.</p>
<ul><li>Bula do paciente</li><li>Bula do profissional</li></ul>`;
  return PAGE_URL_PREFIX + encodeURIComponent(html);
}

export function readPageHtml(pageUrl: string): string {
  return decodeURIComponent(pageUrl.slice(PAGE_URL_PREFIX.length));
}

/** Creates a source that needs no network and answers each request as getOutcome says. */
export function createFakeLabelSource(getOutcome: () => LabelOutcome): LabelSource {
  return {
    async getLabelUrl(labelSetId) {
      const outcome = getOutcome();
      if (outcome === 'throw') throw new Error(`The fake source refused labelSetId ${labelSetId}`);
      if (outcome === 'timeout') return new Promise(() => undefined);
      return outcome === 'page' ? createPageUrl(labelSetId) : null;
    },
  };
}

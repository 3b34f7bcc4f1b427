import type { ToolGuide } from '@/domain/tool/definition';

export const CURB_65_GUIDE: ToolGuide = {
  interpretation:
    'Com 0 ou 1, o tratamento costuma ser ambulatorial. Com 2, considere internar. Com 3 ou mais, a pneumonia é grave; avalie UTI, sobretudo com 4 ou 5.',
  whenToUse: [
    'Em adultos com pneumonia adquirida na comunidade, para ajudar a escolher o local de tratamento.',
  ],
  limitations: [
    'Não considera oxigenação, extensão radiológica, comorbidades nem condições sociais, e pode subestimar a gravidade em jovens.',
    'O limite de 50\u00A0mg/dL é o usado no Brasil. Ele vale para a ureia, e não para o nitrogênio ureico (BUN).',
  ],
  references: [
    'Lim WS et al. Thorax 2003;58:377-82.',
    'Aujesky D et al. Am J Med 2005;118:384-92.',
  ],
};

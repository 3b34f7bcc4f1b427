export const GFR_UNIT = 'mL/min/1,73\u00A0m²';
export const CLEARANCE_UNIT = 'mL/min';

export const EQUATION_LABELS = {
  ckdEpi: 'CKD-EPI 2021',
  mdrd: 'MDRD',
  cockcroftGault: 'Cockcroft-Gault',
};

export const KDIGO_INTERPRETATION =
  'Categorias do KDIGO, em mL/min/1,73\u00A0m². Um valor isolado não diagnostica doença renal crônica: a alteração deve durar ao menos 3 meses, e G1 e G2 exigem um marcador de lesão renal, como albuminúria.';

export const CREATININE_LIMITATIONS = [
  'Exige creatinina estável: não vale na lesão renal aguda nem em diálise.',
  'Não vale para menores de 18 anos nem para gestantes.',
  'Pouca massa muscular (caquexia, amputação, cirrose) superestima a função renal; muita massa muscular ou uso de creatina a subestima.',
];

export const KDIGO_REFERENCE = 'KDIGO CKD Work Group. Kidney Int 2024;105:S117-314.';

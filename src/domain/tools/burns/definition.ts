import { formatDate, formatTime } from '@/domain/dates/date-text';
import { formatQuantity, formatTrimmed } from '@/domain/numbers/format-number';
import { selectBand } from '@/domain/tool/bands';
import type { Preview, ToolContext, ToolDefinition } from '@/domain/tool/definition';
import type { InputValues } from '@/domain/tool/inputs';
import type { DetailGroup, DetailRow, InvalidOutcome, Outcome } from '@/domain/tool/result';

import { type BurnedArea, calculateBurnedArea, createKnownArea } from './area';
import { addHoursToNow, buildFluidGroup, describeClockTime } from './fluid-details';
import { calculateFluidPlan, type FluidPlan, selectCoefficient } from './fluids';
import { burnsInputs } from './inputs';
import { buildFluidNotices, MISSING_COEFFICIENT_NOTICE } from './notices';
import { listReferralCriteria } from './referral';
import { type Burn, BURN_BANDS, classifyBurn, roundPercent } from './severity';
import { buildAreaStep, buildFluidSteps } from './steps';
import { BURNS_GUIDE, DEPTH_LABELS, PROTOCOL_LABELS } from './strings';

type BurnsValues = InputValues<typeof burnsInputs>;

export interface BurnsOutput {
  burn: Burn;
  areaGroup: DetailGroup;
  fluids?: { plan: FluidPlan; group: DetailGroup };
}

const RESULT_TITLE = 'Superfície queimada';

function getArea({ ageColumn, marks, tbsaPercent, fullThicknessPercent }: BurnsValues): BurnedArea {
  if (tbsaPercent !== undefined) return createKnownArea(tbsaPercent, fullThicknessPercent);
  return calculateBurnedArea(marks ?? {}, ageColumn);
}

function getFluidPlan(values: BurnsValues, { tbsaPercent }: BurnedArea): FluidPlan | undefined {
  const { weightKg, timeSinceBurnHours, fluidGivenMl } = values;
  const coefficientMlPerKgPerPercent = selectCoefficient(values);
  if (weightKg === undefined || coefficientMlPerKgPerPercent === null) return undefined;
  return calculateFluidPlan({
    coefficientMlPerKgPerPercent,
    weightKg,
    tbsaPercent,
    timeSinceBurnHours,
    fluidGivenMl,
  });
}

function describeFluids(values: BurnsValues, plan: FluidPlan | undefined): string {
  const protocolLabel = PROTOCOL_LABELS[values.protocol];
  const coefficient = selectCoefficient(values);
  if (coefficient === null)
    return `${protocolLabel} · informe ${values.mechanism ? 'a idade exata' : 'o mecanismo'}`;
  const protocolText = `${protocolLabel} ${formatQuantity(coefficient, 'mL')}`;
  if (!plan) return `${protocolText} · informe o peso`;
  return `${protocolText} · ${formatQuantity(plan.weightKg, 'kg', 1)} · ${formatQuantity(plan.totalMl, 'mL')} em 24 h`;
}

function buildAreaGroup(
  values: BurnsValues,
  area: BurnedArea,
  rule: string,
  now: Date,
): DetailGroup {
  const createRow = (label: string, percent: number): DetailRow => ({
    label,
    valueText: formatQuantity(percent, '%', 1),
  });
  const rows: DetailRow[] = [{ ...createRow('SCQ total', area.tbsaPercent), caption: rule }];
  if (values.marks || values.fullThicknessPercent !== undefined) {
    rows.unshift(
      createRow(DEPTH_LABELS.partialThickness, area.partialThicknessPercent),
      createRow(DEPTH_LABELS.fullThickness, area.fullThicknessPercent),
    );
  }
  if (values.timeSinceBurnHours !== undefined) {
    const burnedAt = addHoursToNow(now, -values.timeSinceBurnHours);
    rows.push({
      label: 'Hora da queimadura',
      caption: formatDate(burnedAt),
      valueText: formatTime(burnedAt),
    });
  }
  return { title: 'Resumo da lesão', rows };
}

function buildReferralGroups(burn: Burn): DetailGroup[] {
  const rows = listReferralCriteria(burn)
    .filter(({ status }) => status === 'met')
    .map(({ label }) => ({ label, valueText: 'presente' }));
  return rows.length > 0 ? [{ title: 'Critérios de encaminhamento', rows }] : [];
}

function buildResult(values: BurnsValues, { now }: ToolContext): Outcome<BurnsOutput> {
  const area = getArea(values);
  const burn: Burn = { area, ageColumn: values.ageColumn, mechanism: values.mechanism };
  const { band, rule } = classifyBurn(burn);
  const plan = getFluidPlan(values, area);
  const fluids = plan && { plan, group: buildFluidGroup(burn, plan, now) };
  const areaGroup = buildAreaGroup(values, area, rule, now);
  const notices = plan ? buildFluidNotices(burn, plan) : [];
  if (selectCoefficient(values) === null) notices.push(MISSING_COEFFICIENT_NOTICE);

  return {
    status: 'complete',
    result: {
      title: RESULT_TITLE,
      value: roundPercent(area.tbsaPercent),
      valueText: formatTrimmed(area.tbsaPercent, 1),
      unit: '%',
      classification: selectBand(BURN_BANDS, band),
      summary: describeFluids(values, plan),
      notices,
      details: [areaGroup, ...(fluids ? [fluids.group] : []), ...buildReferralGroups(burn)],
      steps: [
        buildAreaStep(area),
        {
          kind: 'text',
          title: 'Porte da queimadura',
          explanation: 'Vale a regra mais grave entre extensão, profundidade, idade e mecanismo.',
          note: `${rule}: ${band.label.toLowerCase()}.`,
        },
        ...(plan ? buildFluidSteps(burn, plan) : []),
      ],
      output: { burn, areaGroup, fluids },
    },
  };
}

function checkValues({
  tbsaPercent = Infinity,
  fullThicknessPercent = 0,
}: Partial<BurnsValues>): InvalidOutcome | undefined {
  if (fullThicknessPercent <= tbsaPercent) return undefined;
  return {
    status: 'invalid',
    errors: { fullThicknessPercent: 'O 3º grau não pode passar da SCQ total.' },
  };
}

function buildPreview(values: Partial<BurnsValues>, { now }: ToolContext): Preview {
  const { ageColumn, areaSource, marks, timeSinceBurnHours } = values;
  const lacksOnlyMarks = ageColumn !== undefined && areaSource === 'diagram' && !marks;
  return {
    unit: '%',
    // On a short screen, the instruction under the diagram is out of view.
    summary: lacksOnlyMarks ? 'Marque as regiões. O 1º grau não conta.' : undefined,
    captions:
      timeSinceBurnHours === undefined
        ? undefined
        : { timeSinceBurnHours: `Ocorreu às ${describeClockTime(now, -timeSinceBurnHours)}` },
  };
}

export const burnsDefinition: ToolDefinition<typeof burnsInputs, BurnsOutput> = {
  formulaVersion: 1,
  resultTitle: RESULT_TITLE,
  inputs: burnsInputs,
  bands: BURN_BANDS,
  guide: BURNS_GUIDE,
  exampleInputs: {
    ageColumn: 'adult',
    marks: [
      'front.anteriorTrunk:1:0',
      'front.rightUpperArm:1:0',
      'front.rightForearm:0:1',
      'back.posteriorTrunk:0.5:0',
      'back.rightUpperArm:1:0',
      'back.rightForearm:0:1',
    ].join(';'),
    tbsaPercent: '26,5',
    fullThicknessPercent: '3',
    mechanism: 'thermal',
    weightKg: '70',
    timeSinceBurnHours: '2',
    fluidGivenMl: '500',
  },
  checkValues,
  buildPreview,
  buildResult,
};

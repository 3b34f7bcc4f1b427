import { formatNumber } from '@/domain/numbers/format-number';
import {
  CHOLESTEROL_UNITS,
  convertFromCanonical,
  findUnit,
  TRIGLYCERIDE_UNITS,
  type Unit,
} from '@/domain/numbers/units';
import type { Preview, ToolContext, ToolDefinition } from '@/domain/tool/definition';
import type { InputValues } from '@/domain/tool/inputs';
import {
  type DetailGroup,
  type InvalidOutcome,
  type NotApplicableOutcome,
  type Outcome,
  presentValue,
  type ToolAction,
} from '@/domain/tool/result';

import {
  acceptsTriglycerides,
  calculateLdl,
  calculateNonHdl,
  ESTIMATE_TRIGLYCERIDE_LIMIT_MG_DL,
  FRIEDEWALD_TRIGLYCERIDE_LIMIT_MG_DL,
  LDL_METHODS,
  type LdlMethod,
  type LipidPanel,
} from './calculation';
import {
  buildLdlBands,
  formatLipid,
  formatLipidWithUnit,
  getDisplayedLdl,
  getDisplayedValue,
} from './display';
import { ldlInputs } from './inputs';
import { buildLdlNotices } from './notices';
import { buildLdlSteps } from './steps';
import { LDL_GUIDE, LDL_STRINGS, METHOD_LABELS } from './strings';
import { buildTargetGroup, SBC_TARGETS } from './targets';

type LdlValues = InputValues<typeof ldlInputs>;

function getResultUnit(context: ToolContext): Unit {
  return findUnit(CHOLESTEROL_UNITS, context.units.totalCholesterolMgDl);
}

function formatLdl(method: LdlMethod, panel: LipidPanel, unit: Unit): string {
  const ldl = getDisplayedLdl(method, panel, unit);
  return ldl === null ? '—' : formatNumber(ldl, unit.decimals);
}

function createMethodAction(method: LdlMethod | undefined): ToolAction | undefined {
  return (
    method && { label: LDL_STRINGS.describeSwitch(METHOD_LABELS[method]), entries: { method } }
  );
}

/** Non-HDL needs no triglycerides, so it is reported even when there is no LDL. */
function buildDetails(
  values: Partial<LdlValues>,
  displayedLdl: number | null,
  unit: Unit,
): DetailGroup[] {
  const { totalCholesterolMgDl, hdlMgDl, riskCategory } = values;
  if (totalCholesterolMgDl === undefined || hdlMgDl === undefined) return [];
  const nonHdlMgDl = calculateNonHdl({ totalCholesterolMgDl, hdlMgDl });
  const nonHdlGroup = {
    title: LDL_STRINGS.nonHdlTitle,
    rows: [
      {
        label: LDL_STRINGS.nonHdl,
        caption: LDL_STRINGS.nonHdlCaption,
        valueText: formatLipid(nonHdlMgDl, unit),
        unit: unit.label,
      },
    ],
  };
  const displayed = { ldl: displayedLdl, nonHdl: getDisplayedValue(nonHdlMgDl, unit) };
  return riskCategory
    ? [buildTargetGroup(riskCategory, displayed, unit), nonHdlGroup]
    : [nonHdlGroup];
}

function checkValues(
  values: Partial<LdlValues>,
  context: ToolContext,
): InvalidOutcome | NotApplicableOutcome | undefined {
  const { totalCholesterolMgDl, hdlMgDl, triglyceridesMgDl, method } = values;
  if (
    totalCholesterolMgDl !== undefined &&
    hdlMgDl !== undefined &&
    hdlMgDl >= totalCholesterolMgDl
  ) {
    return {
      status: 'invalid',
      errors: { hdlMgDl: 'O HDL deve ser menor que o colesterol total.' },
    };
  }
  if (triglyceridesMgDl === undefined || !method || acceptsTriglycerides(method, triglyceridesMgDl))
    return undefined;

  const validMethod = LDL_METHODS.find((candidate) =>
    acceptsTriglycerides(candidate, triglyceridesMgDl),
  );
  const limitText = formatLipidWithUnit(
    validMethod && method === 'friedewald'
      ? FRIEDEWALD_TRIGLYCERIDE_LIMIT_MG_DL
      : ESTIMATE_TRIGLYCERIDE_LIMIT_MG_DL,
    findUnit(TRIGLYCERIDE_UNITS, context.units.triglyceridesMgDl),
  );
  return {
    status: 'notApplicable',
    reason: validMethod
      ? LDL_STRINGS.describeInvalidMethod(METHOD_LABELS[method], limitText)
      : LDL_STRINGS.describeNoValidMethod(limitText),
    alternative: createMethodAction(validMethod),
    details: buildDetails(values, null, getResultUnit(context)),
  };
}

function buildPreview(values: Partial<LdlValues>, context: ToolContext): Preview {
  const unit = getResultUnit(context);
  const { totalCholesterolMgDl, hdlMgDl, triglyceridesMgDl } = values;
  const hasPanel =
    totalCholesterolMgDl && hdlMgDl && triglyceridesMgDl && hdlMgDl < totalCholesterolMgDl;
  const methodBadges = LDL_METHODS.map((method) => [
    method,
    hasPanel ? formatLdl(method, { totalCholesterolMgDl, hdlMgDl, triglyceridesMgDl }, unit) : '—',
  ]);
  const targetBadges = Object.entries(SBC_TARGETS).map(([category, { ldlMgDl }]) => [
    category,
    `<${formatLipid(ldlMgDl, unit)}`,
  ]);
  return {
    unit: unit.label,
    bands: buildLdlBands(unit),
    optionBadges: {
      method: Object.fromEntries(methodBadges),
      riskCategory: Object.fromEntries(targetBadges),
    },
  };
}

function buildResult(values: LdlValues, context: ToolContext): Outcome {
  const { method, riskCategory, ...panel } = values;
  const unit = getResultUnit(context);
  const ldlMgDl = calculateLdl(method, panel);
  const displayedLdl = getDisplayedLdl(method, panel, unit);
  const details = buildDetails(values, displayedLdl, unit);
  if (ldlMgDl === null || displayedLdl === null) {
    return {
      status: 'notApplicable',
      reason: LDL_STRINGS.describeNonPositive(METHOD_LABELS[method]),
      alternative: createMethodAction(
        LDL_METHODS.find((candidate) => getDisplayedLdl(candidate, panel, unit)),
      ),
      details,
    };
  }

  const isExtended =
    method === 'martinHopkins' && panel.triglyceridesMgDl >= FRIEDEWALD_TRIGLYCERIDE_LIMIT_MG_DL;
  const comparedMethod = method === 'martinHopkins' ? 'friedewald' : 'martinHopkins';
  const comparisonText = `${METHOD_LABELS[comparedMethod]} ${formatLdl(comparedMethod, panel, unit)}`;
  return {
    status: 'complete',
    result: {
      title: LDL_STRINGS.ldl,
      variant: isExtended ? LDL_STRINGS.extendedMartinHopkins : METHOD_LABELS[method],
      ...presentValue(convertFromCanonical(ldlMgDl, unit), unit.decimals, buildLdlBands(unit)),
      unit: unit.label,
      summary: `${comparisonText} · ${LDL_STRINGS.nonHdl} ${formatLipid(calculateNonHdl(panel), unit)}`,
      notices: buildLdlNotices(panel, ldlMgDl, riskCategory, unit),
      details,
      steps: buildLdlSteps(method, panel, ldlMgDl, unit),
    },
  };
}

export const ldlDefinition: ToolDefinition<typeof ldlInputs> = {
  formulaVersion: 1,
  resultTitle: LDL_STRINGS.ldl,
  inputs: ldlInputs,
  bands: buildLdlBands(CHOLESTEROL_UNITS[0]),
  guide: LDL_GUIDE,
  exampleInputs: { totalCholesterolMgDl: '220', hdlMgDl: '45', triglyceridesMgDl: '180' },
  checkValues,
  buildPreview,
  buildResult,
};

import type { Unit } from '@/domain/numbers/units';
import { findBand } from '@/domain/tool/bands';
import type { Notice } from '@/domain/tool/result';

import {
  calculateNonHdl,
  FRIEDEWALD_TRIGLYCERIDE_LIMIT_MG_DL,
  type LipidPanel,
} from './calculation';
import { buildLdlBands, getDisplayedLdl } from './display';
import { LDL_STRINGS, METHOD_LABELS } from './strings';
import { meetsTarget, type RiskCategory, SBC_TARGETS } from './targets';

/** Says where Friedewald and Martin/Hopkins lead to different conclusions. */
function describeDisagreements(
  panel: LipidPanel,
  riskCategory: RiskCategory | undefined,
  unit: Unit,
): string[] {
  const friedewaldLdl = getDisplayedLdl('friedewald', panel, unit);
  const martinHopkinsLdl = getDisplayedLdl('martinHopkins', panel, unit);
  if (friedewaldLdl === null || martinHopkinsLdl === null) return [];

  const texts: string[] = [];
  const bands = buildLdlBands(unit);
  const friedewaldBand = findBand(bands, friedewaldLdl);
  const martinHopkinsBand = findBand(bands, martinHopkinsLdl);
  if (friedewaldBand !== martinHopkinsBand) {
    texts.push(LDL_STRINGS.describeBandDisagreement(friedewaldBand.label, martinHopkinsBand.label));
  }
  if (!riskCategory) return texts;

  const { friedewald, martinHopkins } = METHOD_LABELS;
  const targetMgDl = SBC_TARGETS[riskCategory].ldlMgDl;
  const isMetByFriedewald = meetsTarget(friedewaldLdl, targetMgDl, unit);
  if (isMetByFriedewald !== meetsTarget(martinHopkinsLdl, targetMgDl, unit)) {
    texts.push(
      isMetByFriedewald
        ? LDL_STRINGS.describeTargetDisagreement(friedewald, martinHopkins)
        : LDL_STRINGS.describeTargetDisagreement(martinHopkins, friedewald),
    );
  }
  return texts;
}

export function buildLdlNotices(
  panel: LipidPanel,
  ldlMgDl: number,
  riskCategory: RiskCategory | undefined,
  unit: Unit,
): Notice[] {
  const texts = describeDisagreements(panel, riskCategory, unit);
  if (panel.triglyceridesMgDl >= FRIEDEWALD_TRIGLYCERIDE_LIMIT_MG_DL)
    texts.push(LDL_STRINGS.inaccurateEstimate);
  if (ldlMgDl >= calculateNonHdl(panel)) texts.push(LDL_STRINGS.exceedsNonHdl);
  return texts.map((text) => ({ severity: 'warning', text }));
}

import { feetOfHeadPerPsi, findMatchingModels, type PumpModel } from '../sizing';
import { calculateDesignTdh, minSwitchedPsi, type SystemDesign } from './design';
import { listFailedChecks, type CheckName, type PumpEvaluation } from './evaluation';
import { findNearestPipe, listLargerPipes, type PipeOption } from './pipeOptions';

/** Why nothing matches. Each remedy gives a match on its own, and is `null` when none would. */
export interface NoMatchAdvice {
  /** The most head that any model makes at the flow, or `null` when no flow range includes it. */
  highestHeadFt: number | null;
  largerPipe: PipeOption | null;
  lowerFlowGpm: number | null;
  lowerPsi: number | null;
}

const lowerFlowFractions = [0.9, 0.8, 0.7, 0.6, 0.5, 0.4, 0.3, 0.2, 0.1];

function hasMatch(models: readonly PumpModel[], design: SystemDesign): boolean {
  const { tdhFt } = calculateDesignTdh(design);
  return findMatchingModels(models, design.inputs.flowGpm, tdhFt).length > 0;
}

export function explainNoMatch(models: readonly PumpModel[], design: SystemDesign): NoMatchAdvice {
  const { inputs, pipeOptionId } = design;
  const highestHeadFt = findMatchingModels(models, inputs.flowGpm, 0).pop()?.headFt ?? null;
  const largerPipe = listLargerPipes(findNearestPipe(pipeOptionId, inputs.pipeIdIn)).find(pipe =>
    hasMatch(models, {
      ...design,
      pipeOptionId: pipe.id,
      inputs: { ...inputs, pipeIdIn: pipe.insideDiameterIn, c: pipe.c },
    }),
  );
  const lowerFlowGpm = lowerFlowFractions
    .map(fraction => Math.floor(inputs.flowGpm * fraction))
    .find(
      flowGpm => flowGpm > 0 && hasMatch(models, { ...design, inputs: { ...inputs, flowGpm } }),
    );
  const shortfallFt = calculateDesignTdh(design).tdhFt - (highestHeadFt ?? 0);
  const lowerPsi = Math.floor(inputs.psi - shortfallFt / feetOfHeadPerPsi);
  return {
    highestHeadFt,
    largerPipe: largerPipe ?? null,
    lowerFlowGpm: lowerFlowGpm ?? null,
    lowerPsi: highestHeadFt !== null && lowerPsi >= minSwitchedPsi ? lowerPsi : null,
  };
}

/** Why no match is the best fit: the failed checks of the first match that fails the fewest. */
export function listBlockingChecks(matches: readonly PumpEvaluation[]): CheckName[] {
  return (
    matches.map(listFailedChecks).sort((first, second) => first.length - second.length)[0] ?? []
  );
}

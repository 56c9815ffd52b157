import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { formatNumber } from '../../domain/format';
import { calculateDesignTdh, type SystemDesign } from '../../domain/pumps/design';
import type { PumpEvaluation } from '../../domain/pumps/evaluation';
import { explainNoMatch, listBlockingChecks } from '../../domain/pumps/matchAdvice';
import type { DesignModel } from '../../domain/pumps/records';
import { useAppNavigation } from '../../navigation/routes';
import { formatPipeName } from './sizingText';

/** Says why none of `models` matches, and which single change would give a match. */
export function NoMatchAdvice({
  models,
  design,
}: {
  models: DesignModel[];
  design: SystemDesign;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { highestHeadFt, largerPipe, lowerFlowGpm, lowerPsi } = explainNoMatch(models, design);
  const flow = formatNumber(design.inputs.flowGpm);
  const reason =
    highestHeadFt === null
      ? t('sizing.advice.flowOutOfRange', { flow })
      : t('sizing.advice.headTooHigh', {
          flow,
          head: formatNumber(calculateDesignTdh(design).tdhFt, 1),
          highestHead: formatNumber(highestHeadFt, 1),
        });
  const remedies = [
    largerPipe && t('sizing.advice.largerPipe', { pipe: formatPipeName(largerPipe) }),
    lowerFlowGpm !== null && t('sizing.advice.lowerFlow', { flow: lowerFlowGpm }),
    lowerPsi !== null && t('sizing.advice.lowerPsi', { psi: lowerPsi }),
  ].filter(remedy => typeof remedy === 'string');
  return (
    <>
      <Notice tone="warning" text={reason} />
      <RowGroup>
        {remedies.map(remedy => (
          <ListRow key={remedy} title={remedy} leading={<Icon name="bulb-outline" />} />
        ))}
        <ListRow
          title={t('sizing.advice.addCurve')}
          leading={<Icon name="add-circle-outline" />}
          onPress={() => navigation.navigate('CompanyCurveEditor', {})}
        />
      </RowGroup>
    </>
  );
}

/** Says why none of `matches` is the best fit, and what would help. */
export function NoBestFitAdvice({ matches }: { matches: PumpEvaluation[] }): ReactElement {
  const { t } = useTranslation();
  const remedies = listBlockingChecks(matches).map(name => t(`sizing.checks.${name}.remedy`));
  return (
    <Notice tone="warning" text={t('sizing.advice.noBestFit', { remedies: remedies.join(' ') })} />
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Card, RowGroup } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { OverflowMenu } from '../../components/MenuSheet';
import { ScreenLayout } from '../../components/ScreenLayout';
import { Section } from '../../components/Section';
import { TwoPane } from '../../components/TwoPane';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import { formatNumber } from '../../domain/format';
import { toDesignModel } from '../../domain/pumps/companyCurves';
import { useSubmitMutations } from '../../hooks/useSubmitMutations';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { useRecord } from '../../store/records/hooks';
import { usePermission } from '../../store/session/hooks';
import { CurveChart } from './CurveChart';
import { formatCurveSource, formatCurveSummary, formatModelName } from './sizingText';

export function CompanyCurveDetail({ route }: ScreenProps<'CompanyCurveDetail'>): ReactElement {
  const { curveId } = route.params;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const submit = useSubmitMutations();
  const canEdit = usePermission('prices.edit');
  const companyCurve = useRecord('companyCurve', curveId);

  function handleDelete(): void {
    if (submit({ type: 'deleteCompanyCurve', input: { id: curveId } })) {
      navigation.goBack();
    }
  }

  if (!companyCurve) {
    return <UnavailableScreen title={t('sizing.curves.badge')} reason="missing" />;
  }
  const model = toDesignModel(companyCurve);
  return (
    <ScreenLayout
      title={formatModelName(model)}
      subtitle={formatCurveSummary(companyCurve)}
      actions={
        canEdit && (
          <OverflowMenu
            title={formatModelName(model)}
            items={[
              {
                title: t('sizing.curves.edit'),
                icon: 'create-outline',
                onPress: () => navigation.navigate('CompanyCurveEditor', { curveId }),
              },
              {
                title: t('sizing.curves.delete'),
                icon: 'trash-outline',
                isDestructive: true,
                confirmation: {
                  title: t('sizing.curves.deleteTitle'),
                  message: t('sizing.curves.deleteMessage'),
                  confirmTitle: t('common.delete'),
                },
                onPress: handleDelete,
              },
            ]}
          />
        )
      }
    >
      <TwoPane
        first={
          <>
            <Card>
              <CurveChart pump={model} />
            </Card>
            <AppText variant="secondary">{formatCurveSource(model)}</AppText>
          </>
        }
        second={
          <Section title={t('sizing.curves.points.title')}>
            <RowGroup>
              {model.curve.map(({ gpm, headFt }) => (
                <ListRow
                  key={gpm}
                  title={t('common.gpm', { value: formatNumber(gpm) })}
                  trailing={
                    <AppText variant="amount">
                      {t('common.feet', { value: formatNumber(headFt, 1) })}
                    </AppText>
                  }
                />
              ))}
            </RowGroup>
          </Section>
        }
      />
    </ScreenLayout>
  );
}

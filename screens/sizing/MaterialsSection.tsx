import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { formatNumber } from '../../domain/format';
import { calculateCasingVolumeGal } from '../../domain/pumps/casingVolume';
import type { SystemDesign } from '../../domain/pumps/design';
import { sizeMaterials } from '../../domain/pumps/materials';
import type { ChosenModel } from '../../domain/pumps/records';
import { formatHp } from './sizingText';

export function MaterialsSection({
  design,
  chosenModel,
}: {
  design: SystemDesign;
  chosenModel: ChosenModel;
}): ReactElement {
  const { t } = useTranslation();
  const { wire, wireRunFt, tank } = sizeMaterials(design, chosenModel);
  const casingVolumeGal = calculateCasingVolumeGal(design.options);
  const motor = {
    run: formatNumber(wireRunFt),
    hp: formatHp(chosenModel.hp),
    power: t(`sizing.power.${design.options.powerSupply}`),
  };
  const noTankReason = chosenModel.deliveredGpm === null ? 'noTankFlow' : 'noTankSwitch';
  return (
    <Section title={t('sizing.materials.title')}>
      <RowGroup>
        <ListRow
          title={
            wire ? t('sizing.materials.wire', { awg: wire.awg }) : t('sizing.materials.noWire')
          }
          subtitle={
            wire
              ? t('sizing.materials.wireDetail', {
                  ...motor,
                  maxRun: formatNumber(wire.maxLengthFt),
                })
              : t('sizing.materials.noWireDetail', motor)
          }
          leading={<IconTile icon="flash-outline" tone={wire ? 'primary' : 'warning'} />}
        />
        <ListRow
          title={
            tank
              ? t('sizing.materials.tank', { volume: formatNumber(tank.minVolumeGal) })
              : t('sizing.materials.noTank')
          }
          subtitle={
            tank
              ? t('sizing.materials.tankDetail', {
                  drawdown: formatNumber(tank.drawdownGal, 1),
                  cutIn: formatNumber(tank.cutInPsi),
                  cutOut: formatNumber(tank.cutOutPsi),
                  precharge: formatNumber(tank.prechargePsi),
                })
              : t(`sizing.materials.${noTankReason}`)
          }
          leading={<IconTile icon="speedometer-outline" tone={tank ? 'primary' : 'neutral'} />}
        />
        {casingVolumeGal !== null && (
          <ListRow
            title={t('sizing.materials.casing', { volume: formatNumber(casingVolumeGal, 0) })}
            subtitle={t('sizing.materials.casingDetail')}
            leading={<IconTile icon="water-outline" />}
          />
        )}
      </RowGroup>
    </Section>
  );
}

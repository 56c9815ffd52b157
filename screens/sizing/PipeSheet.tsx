import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowList } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { ModalSheet, type SheetProps } from '../../components/ModalSheet';
import { SegmentedControl } from '../../components/SegmentedControl';
import { pipeOptions, type PipeMaterial, type PipeOption } from '../../domain/pumps/pipeOptions';
import { formatPipeDetail, formatPipeName } from './sizingText';

const materials: PipeMaterial[] = ['pe', 'pvc', 'steel'];

interface PipeSheetProps extends SheetProps {
  selectedPipe: PipeOption | undefined;
  onSelect(pipe: PipeOption): void;
}

/** Filters by material and has no search, because a keyboard cannot type a size such as 1¼. */
export function PipeSheet({
  selectedPipe,
  isOpen,
  onSelect,
  onClose,
}: PipeSheetProps): ReactElement {
  const { t } = useTranslation();
  const [material, setMaterial] = useState(selectedPipe?.material ?? 'pe');

  function handleSelect(pipe: PipeOption): void {
    onClose();
    onSelect(pipe);
  }

  return (
    <ModalSheet
      title={t('sizing.fields.pipe')}
      isOpen={isOpen}
      onClose={onClose}
      header={
        <SegmentedControl
          options={materials.map(value => ({ value, label: t(`sizing.pipe.materials.${value}`) }))}
          value={material}
          onChange={setMaterial}
        />
      }
    >
      <RowList>
        {pipeOptions
          .filter(pipe => pipe.material === material)
          .map(pipe => (
            <ListRow
              key={pipe.id}
              title={formatPipeName(pipe)}
              subtitle={formatPipeDetail({ pipeIdIn: pipe.insideDiameterIn, c: pipe.c })}
              trailing={pipe === selectedPipe && <Icon name="checkmark" />}
              isSelected={pipe === selectedPipe}
              hasChevron={false}
              onPress={() => handleSelect(pipe)}
            />
          ))}
      </RowList>
    </ModalSheet>
  );
}

import { useState, type ReactElement } from 'react';
import { shallowEqual } from 'react-redux';
import { RowGroup } from '../../components/Card';
import { useToggle } from '../../hooks/useToggle';
import { selectUsableBrands } from '../../store/catalog/selectors';
import { useAppSelector } from '../../store/hooks';
import { UnlockSheet } from '../brands/UnlockSheet';
import { LockedBrandRow } from './LockedBrandRow';
import { useLockedMatches } from './useLockedMatches';

/** One row for each locked brand. A row opens the Unlock sheet. */
export function LockedBrands({ flowGpm, tdhFt }: { flowGpm: number; tdhFt: number }): ReactElement {
  const brands = useAppSelector(state => state.catalog.brands);
  const usableBrands = useAppSelector(selectUsableBrands, shallowEqual);
  const lockedBrands = brands.map(brand => brand.name).filter(name => !usableBrands.includes(name));
  const lockedMatches = useLockedMatches(flowGpm, tdhFt);
  const unlockSheet = useToggle();
  const [selectedBrand, setSelectedBrand] = useState('');
  const findModelNames = (brand: string): string[] | undefined =>
    lockedMatches.find(match => match.brand === brand)?.modelNames;

  function handlePress(brand: string): void {
    setSelectedBrand(brand);
    unlockSheet.open();
  }

  return (
    <>
      {lockedBrands.length > 0 && (
        <RowGroup>
          {lockedBrands.map(brand => (
            <LockedBrandRow
              key={brand}
              brand={brand}
              modelNames={findModelNames(brand)}
              onPress={() => handlePress(brand)}
            />
          ))}
        </RowGroup>
      )}
      <UnlockSheet
        brand={selectedBrand}
        modelNames={findModelNames(selectedBrand)}
        isOpen={unlockSheet.isOpen}
        onClose={unlockSheet.close}
      />
    </>
  );
}

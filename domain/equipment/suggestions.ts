import { normalizeText } from '../customers/searchText';
import type { Equipment, EquipmentType } from './records';

const maxSuggestionCount = 8;

/** Offered after the makes that the company has used, so that a new company has some too. */
const commonMakesByType: Record<EquipmentType, string[]> = {
  pump: ['Goulds', 'Grundfos', 'Franklin Electric', 'Sta-Rite', 'Berkeley', 'Myers'],
  motor: ['Franklin Electric', 'Grundfos', 'CentriPro', 'Pentek'],
  tank: ['Amtrol', 'Flexcon', 'WellMate', 'Goulds'],
  control: ['Franklin Electric', 'Square D', 'Grundfos', 'Pentek'],
  wire: ['Southwire', 'Paige', 'Service Wire'],
  pipe: ['Cresline', 'Charlotte Pipe', 'JM Eagle'],
};

interface KnownModel {
  name: string;
  useCount: number;
  /** An item of this model, which supplies its ratings. */
  example: Equipment;
}

export interface KnownMake {
  name: string;
  useCount: number;
  modelsByKey: Map<string, KnownModel>;
}

export type MakeIndex = Map<string, KnownMake>;

/** Groups `items`, which all have `type`, by make and model, ignoring case and punctuation. */
export function buildMakeIndex(type: EquipmentType, items: readonly Equipment[]): MakeIndex {
  const index: MakeIndex = new Map();
  function getOrAddMake(name: string): KnownMake {
    const key = normalizeText(name);
    const make = index.get(key) ?? { name, useCount: 0, modelsByKey: new Map() };
    index.set(key, make);
    return make;
  }

  commonMakesByType[type].forEach(getOrAddMake);
  for (const item of items.filter(({ make }) => make !== '')) {
    const make = getOrAddMake(item.make);
    make.useCount += 1;
    if (item.model !== '') {
      const key = normalizeText(item.model);
      const useCount = (make.modelsByKey.get(key)?.useCount ?? 0) + 1;
      make.modelsByKey.set(key, { name: item.model, useCount, example: item });
    }
  }
  return index;
}

/** The most used entries whose key contains `text`. Empty once `text` equals a key. */
function listCompletions<Entry extends { useCount: number }>(
  entriesByKey: Map<string, Entry>,
  text: string,
): Entry[] {
  const query = normalizeText(text);
  if (entriesByKey.has(query)) {
    return [];
  }
  return [...entriesByKey]
    .filter(([key]) => key.includes(query))
    .map(([, entry]) => entry)
    .sort((first, second) => second.useCount - first.useCount)
    .slice(0, maxSuggestionCount);
}

export function suggestMakes(index: MakeIndex, make: string): KnownMake[] {
  return listCompletions(index, make);
}

export function suggestModels(index: MakeIndex, make: string, model: string): KnownModel[] {
  const knownMake = index.get(normalizeText(make));
  return knownMake ? listCompletions(knownMake.modelsByKey, model) : [];
}

export const companyCurveFields = {
  brand: 'Bluestem',
  model: 'B10',
  hp: 1,
  diameterIn: 4,
  curve: [
    { gpm: 0, headFt: 400 },
    { gpm: 10, headFt: 290 },
    { gpm: 15, headFt: 140 },
  ],
  minGpm: null,
  maxGpm: null,
  tablePsi: null,
  source: '',
};

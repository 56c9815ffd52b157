const bytesPerMegabyte = 1024 * 1024;

export const importLimits = {
  fileBytes: 20 * bytesPerMegabyte,
  unzippedBytes: 200 * bytesPerMegabyte,
  rowCount: 100_000,
  columnCount: 300,
};

/** Such as "85% (17 of 20)". */
export const percent = (count: number, total: number): string =>
  `${((100 * count) / total).toFixed(1)}% (${count} of ${total})`;

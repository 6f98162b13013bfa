import { useFormat } from '@/core/format/useFormat';

/** Like `pluralize`, with the institution's digit grouping: a report's counts reach the thousands. */
export function useCountFormat() {
  const { formatNumber } = useFormat();
  return (count: number, singular: string, plural = `${singular}s`) =>
    `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

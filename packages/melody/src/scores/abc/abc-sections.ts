import type { WrittenBar } from '../notation/written-bar';
import { checkBarCount } from '../score-limits';

/** The bars from one `P:` label of the tune body to the next. */
export interface AbcSection {
  /** Empty for the bars before the first label. */
  label: string;
  bars: WrittenBar[];
}

const REPEATED_GROUP = /\(([A-Z]*)\)(\d*)|([A-Z])(\d+)/;

/** Arranges `sections` by the header's `P:` field, such as `A(BC)2`, or else as they are written. */
export function orderSections(sections: AbcSection[], partOrder = ''): WrittenBar[] {
  const barsByLabel = new Map(sections.map(({ label, bars }) => [label, bars]));
  const labels = [...expandPartOrder(partOrder)];
  const isPlayOrder = labels.length > 1 && labels.every((label) => barsByLabel.has(label));
  if (!isPlayOrder) return sections.flatMap((section) => section.bars);

  const orderedBars: WrittenBar[] = [];
  for (const label of ['', ...labels]) {
    const [firstBar, ...otherBars] = barsByLabel.get(label) ?? [];
    // A repeat sign without an opening sign goes back to the start of its own section.
    if (firstBar) orderedBars.push({ ...firstBar, startsRepeat: true }, ...otherBars);
    checkBarCount(orderedBars.length);
  }
  return orderedBars;
}

function expandPartOrder(partOrder: string): string {
  let order = partOrder.replace(/[.\s]/g, '');
  while (REPEATED_GROUP.test(order)) {
    order = order.replace(REPEATED_GROUP, (_, group, groupCount, label, labelCount) => {
      const labels: string = group ?? label;
      const count = Number(groupCount || labelCount || 1);
      checkBarCount(Math.max(1, labels.length) * count);
      return labels.repeat(count);
    });
    checkBarCount(order.length);
  }
  return order;
}

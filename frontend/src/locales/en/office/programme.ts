export const programme = {
  title: 'Programme',
  refresh: 'Refresh',
  empty:
    'No deliveries match this period and these filters. Figures show here once requests are approved.',
  reconciliation:
    'Ordered = received + shortfall + cancelled + not yet delivered',
  partial: 'Partial: bundles came too, and are not counted',
  reach: {
    subtitle: 'Who got fodder',
    sheds: 'Sheds',
    villages: 'Villages',
    cattle: 'Cattle',
  },
  turnaround: {
    title: 'Turnaround',
    subtitle: 'The median wait',
    hours: 'hours',
    p90: '9 in 10 within {{hours}}',
    decision: 'Decided: {{number}}',
    review: 'Reviewed: {{number}}',
  },
  tables: {
    title: 'Compare',
    subtitle: 'A name narrows this page to it. A number opens its deliveries.',
    explanation:
      'The worst has the lowest share of due deliveries that came on time and in full.',
    order: 'Order',
    worst: 'Worst first',
    most: 'Largest first',
  },
  warnings: {
    title: 'Proof warnings',
    none: 'No proof raised a warning in this period',
    all: 'See all warnings',
  },
  rows: { name: 'Name', when: 'Date', about: 'Details', status: 'Status' },
};

export const disruption = {
  title: 'Disruption: {{lines}}',
  titleWithMore: 'Disruption: {{lines}} and {{more}} more',
  refund:
    'Unused tickets bought before this notice refund in full until {{date}}. For a pass, ask the railway.',
  buying: 'If you buy now, a refund will cost the usual fee.',
};

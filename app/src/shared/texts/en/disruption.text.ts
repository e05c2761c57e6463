export const disruption = {
  title: 'Disruption: {{lines}}',
  refund:
    'Unused tickets bought before this notice refund in full until {{date}}, from My tickets. For a pass, ask the railway.',
  buying: 'If you buy now, a refund will cost the usual fee.',
};

export const stationKeys = {
  all: ['station'],
  anyBoards: ['station', 'boards'],
  boards: (detailed: boolean) => ['station', 'boards', { detailed }],
  edit: ['station', 'edit'],
  live: (stationId: string) => ['station', 'live', stationId],
  day: (stationId: string, date: string) => ['station', 'day', stationId, date],
  saving: (stationId: string, dates: string[]) => [
    'station',
    'saving',
    stationId,
    dates,
  ],
} as const;

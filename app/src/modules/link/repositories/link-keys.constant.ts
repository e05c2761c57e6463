export const linkKeys = { all: ['links'] } as const;

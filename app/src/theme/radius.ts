export const radius = { tail: 2, control: 8, inset: 12, card: 20, tabBar: 24, pill: 999 } as const;

export const elevation = {
  low: { boxShadow: '0 2px 6px rgba(0, 0, 0, 0.06)' },
  tabBar: { boxShadow: '0 4px 10px rgba(0, 0, 0, 0.08)' },
  high: { boxShadow: '0 6px 12px rgba(0, 0, 0, 0.12)' },
} as const;

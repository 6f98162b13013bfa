export const spacing = { xs: 4, sm: 8, gap: 12, card: 16, screen: 20, section: 28 } as const;

export const radii = { card: 24, button: 16, input: 14, small: 10, pill: 999 } as const;

export const sizes = { touchTarget: 44, button: 54, input: 52 } as const;

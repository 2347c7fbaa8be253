/** Semantic colours. Tailwind exposes each as a token (`bg-surface`, `text-accent-strong`). */
export const colors = {
  surface: '#FFFFFF',
  canvas: '#F9FAFB',
  fill: '#F3F4F6',
  line: '#E5E7EB',
  outline: '#D1D5DB',
  ink: '#111827',
  'ink-soft': '#4B5563',
  /** Below 4.5:1 on `fill` and on tints. Use `ink-soft` there. */
  muted: '#6B7280',

  accent: '#2563EB',
  'accent-strong': '#1D4ED8',
  'accent-light': '#BFDBFE',
  'accent-soft': '#DBEAFE',
  'accent-tint': '#EFF6FF',

  danger: '#DC2626',
  'danger-strong': '#B91C1C',
  'danger-soft': '#FECACA',
  'danger-tint': '#FEF2F2',

  due: '#C2410C',
  'due-soft': '#FFEDD5',

  paid: '#15803D',
  'paid-strong': '#166534',
  'paid-soft': '#DCFCE7',

  warning: '#92400E',
  'warning-light': '#FDE68A',
  'warning-soft': '#FEF3C7',
  'warning-tint': '#FFFBEB',

  approval: '#6D28D9',
  'approval-soft': '#EDE9FE',

  transit: '#155E75',
  'transit-soft': '#CFFAFE',

  rating: '#D97706',
} as const;

export type ColorName = keyof typeof colors;

/** Each has at least 4.5:1 contrast with white initials. */
export const AVATAR_COLORS = ['#E11D48', '#0F766E', '#7C3AED', '#2563EB', '#B45309', '#BE185D'];

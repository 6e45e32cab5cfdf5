import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

const VARIANTS = {
  display: 'font-bold text-[34px] leading-[40px]',
  lead: 'font-bold text-[24px] leading-[32px]',
  header: 'font-bold text-[20px] leading-[26px]',
  title: 'font-bold text-[18px] leading-[24px]',
  rowTitle: 'font-bold text-[16px] leading-[22px]',
  body: 'font-regular text-[16px] leading-[22px]',
  label: 'font-semibold text-[14px] leading-[20px]',
  second: 'font-regular text-[14px] leading-[20px]',
  strip: 'font-semibold text-[13px] leading-[18px]',
  caption: 'font-regular text-[12px] leading-[16px]',
  tag: 'font-semibold text-[12px] leading-[16px]',
};

const TONES = {
  foreground: 'text-foreground',
  foregroundMuted: 'text-foregroundMuted',
  foregroundPrimary: 'text-foregroundPrimary',
  foregroundError: 'text-foregroundError',
  foregroundSuccess: 'text-foregroundSuccess',
  white: 'text-white',
  surfaceBase: 'text-surfaceBase',
};

/** The palette's colours for text and icons. */
export type Tone = keyof typeof TONES;

/** How far text in bars and on the talk controls follows the system's font size. */
export const TIGHT_FONT_SCALE = 1.3;

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  tone?: Tone;
  /** Limits font scaling to `TIGHT_FONT_SCALE`. */
  tight?: boolean;
}

export function Text({
  variant = 'body',
  tone = 'foreground',
  tight,
  className = '',
  ...rest
}: TextProps) {
  return (
    <NativeText
      aria-level={rest.role === 'heading' ? 1 : undefined}
      maxFontSizeMultiplier={tight ? TIGHT_FONT_SCALE : 2}
      className={`${VARIANTS[variant]} ${TONES[tone]} ${className}`}
      {...rest}
    />
  );
}

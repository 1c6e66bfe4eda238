import type { ReactNode } from "react";
import { AppText, type AppTextProps } from "./AppText";

const WEB_LIMITS = {
  20: "web:text-[length:min(1.25rem,28px)]",
  24: "web:text-[length:min(1.5rem,33px)]",
};

/** A title bar never scrolls away, so its text grows to 140% at most and leaves room for the page. */
export function PageTitle({
  size,
  className = "",
  ...props
}: AppTextProps & { size: keyof typeof WEB_LIMITS }): ReactNode {
  return (
    <AppText
      role="heading"
      size={size}
      bold
      maxFontSizeMultiplier={1.4}
      className={`${WEB_LIMITS[size]} web:leading-snug ${className}`}
      {...props}
    />
  );
}

export function SectionTitle(props: AppTextProps): ReactNode {
  return <AppText role="heading" aria-level={2} size={20} bold {...props} />;
}

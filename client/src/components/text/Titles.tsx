import type { ReactNode } from "react";
import { useTextScale } from "../../services/textScale";
import { AppText, type AppTextProps } from "./AppText";

type BarTextProps = AppTextProps & { growth?: number };

/** Text in a bar that never scrolls away. It grows by `growth` at most, and so leaves room for the page. */
export function BarText({ size = 16, growth = 1.4, ...props }: BarTextProps): ReactNode {
  const fontSize = size * Math.min(useTextScale(), growth);
  return (
    <AppText
      allowFontScaling={false}
      style={{ fontSize, lineHeight: Math.round(fontSize * 1.4) }}
      {...props}
    />
  );
}

export function PageTitle(props: BarTextProps): ReactNode {
  return <BarText role="heading" bold {...props} />;
}

export function SectionTitle(props: AppTextProps): ReactNode {
  return <AppText role="heading" aria-level={2} size={20} bold {...props} />;
}

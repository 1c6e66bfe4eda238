const light = {
  canvas: "#E8EBF7",
  panel: "#ACBED8",
  ink: "#000000",
  inkSoft: "#2C333D",
  accent: "#D31919",
  accentPressed: "#B71515",
  onAccent: "#FFFFFF",
  outline: "#6989B8",
  urgent: "#8B0000",
  /** Dark red alone is lost on a dark card. */
  urgentEdge: "#8B0000",
  open: "#006400",
  soon: "#8344C2",
  onBadge: "#FFFFFF",
  /** Laid over any ground while it is pressed. */
  pressed: "#00000014",
  scrim: "#00000080",
};

export type Palette = typeof light;
export type Scheme = "light" | "dark";

export const PALETTES: Record<Scheme, Palette> = {
  light,
  dark: {
    canvas: "#1E1E24",
    panel: "#4E667D",
    ink: "#FFFFFF",
    inkSoft: "#E0E0E0",
    accent: "#F0483D",
    accentPressed: "#ED2A1D",
    onAccent: "#000000",
    outline: "#56718A",
    urgent: "#A31414",
    urgentEdge: "#FFB4A9",
    open: "#0B5E0B",
    soon: "#7A3DB8",
    onBadge: "#FFFFFF",
    pressed: "#00000033",
    scrim: "#000000B3",
  },
};

export const CARD_SHADOW = { boxShadow: "0 1px 3px #00000059" };

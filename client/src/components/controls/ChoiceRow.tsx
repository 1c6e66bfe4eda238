import Checked from "@material-design-icons/svg/filled/check_box.svg";
import Unchecked from "@material-design-icons/svg/filled/check_box_outline_blank.svg";
import Picked from "@material-design-icons/svg/filled/radio_button_checked.svg";
import Unpicked from "@material-design-icons/svg/filled/radio_button_unchecked.svg";
import type { ReactNode } from "react";
import { Row } from "../layout/Row";

const GLYPHS = { checkbox: [Unchecked, Checked], radio: [Unpicked, Picked] } as const;

interface Props {
  role: keyof typeof GLYPHS;
  label: string;
  detail?: string;
  checked: boolean;
  disabled?: boolean;
  onPress(): void;
}

export function ChoiceRow({ role, checked, ...row }: Props): ReactNode {
  return (
    <Row
      role={role}
      aria-checked={checked}
      icon={GLYPHS[role][checked ? 1 : 0]}
      endIcon={null}
      {...row}
    />
  );
}

import type { ReactNode } from "react";
import { CredentialsForm } from "../../components/account/CredentialsForm";

export function SignUp(): ReactNode {
  return <CredentialsForm isNew />;
}

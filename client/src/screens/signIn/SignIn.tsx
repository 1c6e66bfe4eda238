import type { ReactNode } from "react";
import { CredentialsForm } from "../../components/account/CredentialsForm";

export function SignIn(): ReactNode {
  return <CredentialsForm isNew={false} />;
}

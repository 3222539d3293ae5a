import type { ReactNode } from "react";

import { PracticeButton } from "../practice/practice-button";
import { WorkplaceButton } from "../shell/workplace-button";

/** The header buttons of each of the admin's tabs. */
export function TabActions(): ReactNode {
  return (
    <>
      <PracticeButton />
      <WorkplaceButton />
    </>
  );
}

import { router } from "expo-router";
import { useEffect } from "react";

import { clearCodeRequest, getOpenCodeRequest } from "@/stores/account/codeRequest";

/** Reopens the sign-in screen at start if the app was terminated during its code step. */
export function useResumeSignIn(): void {
  useEffect(() => {
    if (getOpenCodeRequest()) router.navigate("/sign-in");
    else clearCodeRequest();
  }, []);
}

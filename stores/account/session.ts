import { create } from "zustand";

import type { Account } from "@/contract/account";
import type { TokenStore } from "@/services/device";

import { hasDataOfOtherMember, restoreDataOwner, setDataOwner, useAccountStore } from "./account";
import { takeDeferredAction } from "./afterSignIn";
import { eraseAccountStores } from "@/stores/registry";

export interface Session {
  getToken(): string | null;
  /** Restores the previous run's session. The stores must have loaded. */
  restore(): Promise<void>;
  begin(token: string, account: Account): Promise<void>;
  /** The server no longer knows the token. The member's data stays, for their next sign-in. */
  expire(): Promise<void>;
  signOut(): Promise<void>;
  /** The server has deleted the account. Its data is erased, and later work is a guest's. */
  eraseDeletedAccount(): Promise<void>;
  /** Tells the server of sign-outs that it has not heard of. */
  settleSignOuts(): Promise<void>;
}

/** While `signOut` erases the stores, the account store looks the same as after a 401. */
export const useSignOutStore = create(() => ({ isSigningOut: false }));

/** `revokeToken` ends a token on the server, and resolves to false if the request failed. */
export function createSession(
  tokenStore: TokenStore,
  revokeToken: (token: string) => Promise<boolean>,
): Session {
  let token: string | null = null;

  async function readEndedTokens(): Promise<string[]> {
    return (await tokenStore.read("ended"))?.split(" ") ?? [];
  }

  async function expire(): Promise<void> {
    token = null;
    useAccountStore.setState({ account: null });
    await tokenStore.write("active", null);
  }

  /** Ends the session on the phone, and queues its token for `settleSignOuts`. */
  async function discardToken(): Promise<void> {
    if (token) await tokenStore.write("ended", [...(await readEndedTokens()), token].join(" "));
    await expire();
  }

  async function signOut(): Promise<void> {
    useSignOutStore.setState({ isSigningOut: true });
    try {
      await discardToken();
      await eraseAccountStores();
      setDataOwner(null);
    } finally {
      useSignOutStore.setState({ isSigningOut: false });
    }
  }

  return {
    getToken: () => token,
    expire,

    async restore() {
      restoreDataOwner();
      token = await tokenStore.read("active");
      // On iOS the keychain survives a reinstall, but the account store does not.
      if (Boolean(token) !== Boolean(useAccountStore.getState().account)) await discardToken();
    },

    async begin(newToken, account) {
      // A link can open sign-in during a session, whose sync must stop before the stores are erased.
      if (token) await discardToken();
      if (hasDataOfOtherMember(account)) {
        // The deferred action belongs to a screen of the previous member.
        takeDeferredAction();
        await eraseAccountStores();
      }
      await tokenStore.write("active", newToken);
      token = newToken;
      setDataOwner(account);
    },

    signOut,

    eraseDeletedAccount() {
      // The token needs no revocation, and the other requests in flight must not report it again.
      token = null;
      return signOut();
    },

    async settleSignOuts() {
      for (const ended of await readEndedTokens()) {
        if (!(await revokeToken(ended))) return;
        const others = (await readEndedTokens()).filter((other) => other !== ended);
        await tokenStore.write("ended", others.join(" ") || null);
      }
    },
  };
}

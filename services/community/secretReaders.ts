interface ReplyTarget {
  author_nickname: string | null;
  addressee_nickname?: string | null;
}

/** Returns the nicknames of the other members who can read a secret comment by `writerNickname`. */
export function listSecretReaders(
  writerNickname: string,
  postAuthorNickname: string | null,
  replyTo: ReplyTarget | null,
): string[] {
  // As on the server, a reply to one's own secret reply has the same addressee.
  const isOwnTarget = replyTo?.author_nickname === writerNickname;
  const addressee = isOwnTarget ? replyTo.addressee_nickname : replyTo?.author_nickname;
  const nicknames = [addressee, postAuthorNickname].flatMap((nickname) => nickname ?? []);
  return [...new Set(nicknames)].filter((nickname) => nickname !== writerNickname);
}

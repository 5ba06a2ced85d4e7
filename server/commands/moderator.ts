import { emailField } from "@/contract/fields";
import { runCommand } from "@/server/command";
import { makeModerator } from "@/server/features/accounts/users";

runCommand("npm run moderator -- EMAIL", async (db, typed) => {
  const email = emailField.safeParse(typed).data;
  if (!email) throw new Error(`${typed} is not an e-mail address.`);
  if (!(await makeModerator(db, email))) {
    throw new Error(`No member has the address ${email}. Sign in with it once, then try again.`);
  }
  console.log(`${email} is now a moderator.`);
});

import { submitSearch } from "@/contract/popularTerms";
import { useApiMutation } from "@/hooks/api/useApiMutation";
import { addSubmittedTerm, wasSubmittedToday } from "@/stores/search/submittedTerms";

/** Returns a function that counts `term` toward the popular terms, once a day. */
export function useTermSubmission(): (term: string) => void {
  const mutation = useApiMutation(submitSearch, { quiet: true });
  return (term) => {
    if (wasSubmittedToday(term)) return;
    mutation.mutate({ body: { term } }, { onSuccess: () => addSubmittedTerm(term) });
  };
}

import { Button } from "./Button";

/** The Save button of a finished result. It becomes a confirmation once `isSaved`. Other props go to the Button. */
export function SaveButton({ isSaved, className, ...props }) {
  if (isSaved) return <Button label="Saved" icon="checkmark" variant="tinted" className={className} disabled />;
  return <Button label="Save" className={className} {...props} />;
}

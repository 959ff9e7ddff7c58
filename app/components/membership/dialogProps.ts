import type { Membership } from '@gym-finder/core/contract/memberships';

export interface MembershipDialogProps {
  membership: Membership;
  onClose(): void;
  /** Closes the dialog, and has the screen say what was done. */
  onDone(title: string, text?: string): void;
}

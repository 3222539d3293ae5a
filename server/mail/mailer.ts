export interface InvitationMail {
  email: string;
  inviter_email: string;
  event_name: string;
  /** Null for an admin. */
  stall_name: string | null;
}

/** Each method rejects if the mail could not be handed over. */
export interface Mailer {
  sendCode(email: string, code: string): Promise<void>;
  sendInvitation(invitation: InvitationMail): Promise<void>;
}

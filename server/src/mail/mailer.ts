export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** Resolves once the mail has been handed over. */
  send(mail: Mail): Promise<void>;
}

"""Mock Xero and QuickBooks Online. They implement only the calls and refusals that Tureen's clients meet."""

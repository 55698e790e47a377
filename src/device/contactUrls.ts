export function buildPhoneUrl(phone: string): string {
  return `tel:${encodeURI(phone.replace(/\s/g, ''))}`;
}

export function buildEmailUrl(email: string): string {
  return `mailto:${encodeURIComponent(email).replace('%40', '@')}`;
}

// With no number, WhatsApp asks which chat to send to.
export const whatsAppLink = ({ phone, text }) =>
  `https://wa.me/${(phone ?? '').replace(/\D/g, '')}?text=${encodeURIComponent(text)}`;

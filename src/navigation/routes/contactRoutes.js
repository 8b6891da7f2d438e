export const CONTACT_ROUTES = {
  AwardDetail: () => require('../../screens/awards/AwardDetailScreen').AwardDetailScreen,
  AwardForm: () => require('../../screens/awards/AwardFormScreen').AwardFormScreen,
  AwardImages: () => require('../../screens/awards/AwardImagesScreen').AwardImagesScreen,
  AwardList: () => require('../../screens/awards/AwardListScreen').AwardListScreen,
  ContactDetail: () => require('../../screens/contacts/ContactDetailScreen').ContactDetailScreen,
  ContactForm: () => require('../../screens/contacts/ContactFormScreen').ContactFormScreen,
  ContactList: () => require('../../screens/contacts/ContactListScreen').ContactListScreen,
};

export const CONTACT_MENU_LINKS = [
  { routeName: 'ContactList', icon: 'contact', label: 'Contacts', description: 'Parents, guardians and staff' },
  { routeName: 'AwardList', icon: 'award', label: 'Awards', description: 'Trophies, titles and their photos' },
];

// Said with a name, and seldom written down: "Sharma ji" is Sharma.
export const HONORIFICS = `
ji, jee, जी
bhai, bhaiya, भाई, भैया
sahab, saheb, sahib, साहब, साहेब
didi, दीदी
bhabhi, भाभी
uncle, अंकल
aunty, auntie, आंटी
shri, sri, shree, mr, श्री
shrimati, smt, mrs, श्रीमती
`;

export const SHORT_FORMS = `
mohammed, mohammad, muhammad, mohd, md, मोहम्मद, मुहम्मद, मो
doctor, dr, डॉक्टर, डॉ
pandit, pt, पंडित
singh, सिंह
chaudhary, choudhary, chowdhury, चौधरी
agarwal, aggarwal, agrawal, अग्रवाल
`;

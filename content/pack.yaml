version: 1
legalReferenceDate: '2027-01-02'

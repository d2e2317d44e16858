version: 2
legalReferenceDate: '2027-01-02'

law: 'TzBfG'
title: 'Teilzeit- und Befristungsgesetz'
sections:
  - section: '§ 14'
    title: 'Zulässige Befristung'
    summary: 'Ein Arbeitsvertrag darf aus sachlichem Grund befristet werden, etwa bei vorübergehendem Bedarf, zur Vertretung oder zur Erprobung. Ein solcher Grund besteht auch, wenn die Befristung an eine Ausbildung anschließt und den Weg in eine weitere Beschäftigung erleichtern soll (Abs. 1). Ohne Sachgrund sind grundsätzlich bis zu zwei Jahre möglich, mit höchstens drei Verlängerungen in dieser Zeit. Ein früheres Arbeitsverhältnis mit demselben Arbeitgeber schließt das in der Regel aus (Abs. 2). Prüfungsfalle: Die Befristung ist nur in Schriftform wirksam, Textform genügt nicht (Abs. 4).'

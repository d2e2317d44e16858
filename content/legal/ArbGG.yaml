law: 'ArbGG'
title: 'Arbeitsgerichtsgesetz'
sections:
  - section: '§ 111'
    title: 'Schlichtungsausschuss'
    summary: 'Für Streit zwischen Ausbildenden und Auszubildenden aus einem bestehenden Ausbildungsverhältnis können Schlichtungsausschüsse gebildet werden (Abs. 2). Im Handwerk tun das die Innungen, sonst die zuständigen Stellen. Arbeitgeber und Arbeitnehmer sind darin gleich stark vertreten. Der Ausschuss hört beide Parteien mündlich an. Sein Spruch bindet nur, wenn beide ihn binnen einer Woche anerkennen. Andernfalls ist binnen zwei Wochen ab dem Spruch die Klage beim Arbeitsgericht möglich. Vergleiche und anerkannte Sprüche lassen sich vollstrecken. Prüfungsfalle: Einen Ausschuss muss es nicht geben, doch wo er besteht, ist die Verhandlung dort Voraussetzung für jede Klage in diesem Streit.'

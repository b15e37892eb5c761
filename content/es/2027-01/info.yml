title: "Siguiendo a Jesús en Marcos"
description: "Trece semanas por el Evangelio más breve, desde el Jordán hasta la tumba vacía, para descubrir quién es Jesús y qué significa ir tras él."
human_date: "Enero – marzo de 2027"
start_date: "26/12/2026"
end_date: "26/03/2027"
credits:
  - name: "Un estudio independiente"
    value: "Escrito y traducido por un modelo de IA para Berea. No es la Guía de Estudio de la Biblia oficial de la Escuela Sabática."

title: "Seguindo Jesus em Marcos"
description: "Treze semanas pelo Evangelho mais curto, do Jordão ao túmulo vazio, para descobrir quem é Jesus e o que significa andar com ele."
human_date: "Janeiro – março de 2027"
start_date: "26/12/2026"
end_date: "26/03/2027"
credits:
  - name: "Um estudo independente"
    value: "Escrito e traduzido por um modelo de IA para o Berea. Não é a Lição da Escola Sabatina oficial."

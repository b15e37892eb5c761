title: "O caminho do Servo"
start_date: "13/02/2027"
end_date: "19/02/2027"

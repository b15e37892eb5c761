# The Portuguese videos of week 1, in the order that the app shows them. There are none yet.
# To add one, remove each "# " below and fill in its details. docs/media.md has the rules.

# - title: "Começa o Evangelho de Marcos"
#   duration: 5:12
#   thumbnailUrl: https://media.example/thumbnails/pt/week-1.jpg
#   embedUrl: https://media.example/clips/pt/week-1.mp4
